import { type Handler, Parser, type ParserOptions } from "htmlparser2";

import { forEachBatch } from "@/lib/async/slicedArrays";
import type { TimeSlicer } from "@/lib/async/timeSlicer";

import { FormatError } from "./errors";
import {
  addRecord,
  assertHasHandles,
  createListContent,
  getLinkedHandle,
  type ListContent,
} from "./listContent";
import { resolveMonthNames } from "./monthNames";
import { convertToTimestamp, parsePrintedDate, type PrintedDate } from "./printedDate";

const RECORD_CLASS = "uiBoxWhite";
const THREADS_LINK_PATTERN = /^https?:\/\/(?:www\.)?threads\.(?:com|net)\//i;
/** A valid file has 12 month names. The limit bounds the work for a malformed one. */
const MAX_MONTH_NAME_COUNT = 48;
/** Instagram writes lower-case names and closes every element, so these steps only cost time. */
const PARSER_OPTIONS: ParserOptions = {
  lowerCaseTags: false,
  lowerCaseAttributeNames: false,
  openImpliesClose: false,
};

interface HtmlRecord {
  handle: string | undefined;
  date: PrintedDate | null;
}

interface Page {
  records: HtmlRecord[];
  monthNames: Set<string>;
  hasThreadsLinks: boolean;
  hasMainElement: boolean;
  /** False for a truncated file, which is otherwise valid HTML with fewer records. */
  hasEndTag: boolean;
}

/** A record is a `div` with RECORD_CLASS that holds a profile link and then the date. */
function createPageParser(page: Page): Parser {
  let divDepth = 0;
  let openRecord: { divDepth: number; href?: string; textAfterLink: string } | null = null;

  function addPageRecord(href: string | undefined, dateText: string): void {
    const handle = getLinkedHandle(href);
    const date = parsePrintedDate(dateText);
    page.records.push({ handle, date });
    page.hasThreadsLinks ||= handle === undefined && THREADS_LINK_PATTERN.test(href ?? "");
    if (date !== null && page.monthNames.size < MAX_MONTH_NAME_COUNT) {
      page.monthNames.add(date.monthName);
    }
  }

  const handler: Partial<Handler> = {
    onopentag(name, attributes) {
      page.hasMainElement ||= name === "main" || attributes.role === "main";
      if (name === "div") {
        divDepth += 1;
        if (attributes.class?.includes(RECORD_CLASS)) {
          openRecord = { divDepth, textAfterLink: "" };
        }
      } else if (name === "a" && openRecord !== null) {
        openRecord.href ??= attributes.href;
      }
    },
    ontext(text) {
      if (openRecord !== null) {
        openRecord.textAfterLink += text;
      }
    },
    onclosetag(name, isImplied) {
      if (name === "div") {
        if (openRecord?.divDepth === divDepth) {
          addPageRecord(openRecord.href, openRecord.textAfterLink);
          openRecord = null;
        }
        divDepth -= 1;
      } else if (name === "a" && openRecord !== null) {
        openRecord.textAfterLink = "";
      } else if (name === "html" && !isImplied) {
        page.hasEndTag = true;
      }
    },
  };
  return new Parser(handler, PARSER_OPTIONS);
}

/** Resolves to null when the page is a Threads list. */
export async function parseHtmlList(
  textChunks: AsyncIterable<string>,
  slicer: TimeSlicer,
): Promise<ListContent | null> {
  const page: Page = {
    records: [],
    monthNames: new Set(),
    hasThreadsLinks: false,
    hasMainElement: false,
    hasEndTag: false,
  };
  const parser = createPageParser(page);
  for await (const chunk of textChunks) {
    parser.write(chunk);
  }
  parser.end();

  if (!page.hasEndTag) {
    throw new FormatError("The page has no </html> tag");
  }
  if (page.records.length === 0 && !page.hasMainElement) {
    throw new FormatError("The page has neither records nor a main element");
  }
  if (page.hasThreadsLinks && page.records.every(({ handle }) => handle === undefined)) {
    return null;
  }

  const monthsByName = resolveMonthNames([...page.monthNames]);
  const content = createListContent();
  await forEachBatch(page.records, slicer, (records) => {
    for (const { handle, date } of records) {
      addRecord(content, handle, date && convertToTimestamp(date, monthsByName));
    }
  });
  assertHasHandles(content);
  return content;
}
