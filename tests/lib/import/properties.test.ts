import * as fc from "fast-check";

import {
  createExportArchive,
  EXPORT_LAYOUTS,
  type ExportFile,
  generateListFiles,
  generateLists,
} from "@/dev/samples/exportGenerator";
import { createReportRows } from "@/dev/tools/importReport";
import { HANDLE_PATTERN } from "@/lib/profiles/handle";
import { createFile, importFiles, inspectFiles } from "@/tests/support/exports";

const RUN_OPTIONS = { seed: 20270110, numRuns: 60 };
const MUTATION_RUN_OPTIONS = { ...RUN_OPTIONS, numRuns: 400 };

const handleArbitrary = fc.oneof(
  fc.stringMatching(HANDLE_PATTERN).filter((handle) => !handle.startsWith("__deleted__")),
  fc.constantFrom("__proto__", "constructor", "007", "1e5", "_u", "following", "null", "deleted"),
);
// Whole minutes, because an HTML export prints no seconds.
const sinceArbitrary = fc.option(
  fc.integer({ min: 21_500_000, max: 30_000_000 }).map((minutes) => minutes * 60),
);
const listArbitrary = fc.uniqueArray(
  fc.record({ handle: handleArbitrary, since: sinceArbitrary }),
  {
    selector: ({ handle }) => handle,
    maxLength: 12,
  },
);
const listsArbitrary = fc.record({ followers: listArbitrary, following: listArbitrary });
const optionsArbitrary = fc.record({
  layout: fc.constantFrom(...EXPORT_LAYOUTS),
  shardSize: fc.integer({ min: 1, max: 12 }),
  isMinified: fc.boolean(),
});
const listFilesArbitrary = fc
  .tuple(listsArbitrary, optionsArbitrary)
  .map(([lists, options]) => generateListFiles(lists, options));
const selectionArbitrary = fc.oneof(
  listFilesArbitrary,
  fc
    .tuple(listFilesArbitrary, fc.boolean())
    .map(([files, isCompressed]) => [createExportArchive(files, { isCompressed })]),
);

function transformText(transform: (text: string) => string) {
  return (files: ExportFile[]) =>
    files.map(({ name, bytes }) => createFile(name, transform(new TextDecoder().decode(bytes))));
}

function transformNames(transform: (name: string) => string) {
  return (files: ExportFile[]) => files.map((file) => ({ ...file, name: transform(file.name) }));
}

describe.each(EXPORT_LAYOUTS)("the %s layout", (layout) => {
  test("round-trips any lists", () =>
    fc.assert(
      fc.asyncProperty(listsArbitrary, optionsArbitrary, async (lists, options) => {
        const actual = await inspectFiles(generateListFiles(lists, { ...options, layout }));

        expect(actual).toMatchObject({
          outcome: "ok",
          followers: createReportRows(lists.followers),
          following: createReportRows(lists.following),
        });
      }),
      RUN_OPTIONS,
    ));

  test.each([false, true])(
    "round-trips lists of many batches (minified: %s)",
    async (isMinified) => {
      const lists = generateLists(3000, 3000);

      const actual = await inspectFiles(generateListFiles(lists, { layout, isMinified }));

      const getHandles = (rows: { handle: string }[]) => rows.map(({ handle }) => handle);
      expect(getHandles(actual.followers)).toEqual(getHandles(createReportRows(lists.followers)));
      expect(getHandles(actual.following)).toEqual(getHandles(createReportRows(lists.following)));
    },
  );
});

test.each<[string, (files: ExportFile[]) => ExportFile[]]>([
  ["a byte order mark", transformText((text) => `\uFEFF${text}`)],
  ["CRLF line endings", transformText((text) => text.replaceAll("\n", "\r\n"))],
  ["upper-case file names", transformNames((name) => name.toUpperCase())],
  ["the suffix of a second download", transformNames((name) => name.replace(".", " (2)."))],
  ["the suffix of a copy in iOS Files", transformNames((name) => name.replace(".", " 2."))],
  ["picking the files in reverse order", (files) => [...files].reverse()],
  ["picking each file twice", (files) => [...files, ...files]],
  ["an unrelated file", (files) => [createFile("notes.txt", "hello"), ...files]],
  ["a stored ZIP", (files) => [createExportArchive(files)]],
  ["a compressed ZIP", (files) => [createExportArchive(files, { isCompressed: true })]],
  ["a ZIP without an extension", (files) => [{ ...createExportArchive(files), name: "download" }]],
  ["one ZIP part per file", (files) => files.map((file) => createExportArchive([file]))],
  ["a ZIP beside its extracted files", (files) => [createExportArchive(files), ...files]],
])("%s changes nothing", (_, transform) =>
  fc.assert(
    fc.asyncProperty(listFilesArbitrary, async (files) => {
      const expected = await inspectFiles(files);

      expect(await inspectFiles(transform(files))).toEqual(expected);
    }),
    RUN_OPTIONS,
  ),
);

test("upper-case and repeated handles change nothing", () =>
  fc.assert(
    fc.asyncProperty(listsArbitrary, optionsArbitrary, async (lists, options) => {
      const repeatInUpperCase = (list: typeof lists.followers) => [
        ...list.map(({ handle, since }) => ({ handle: handle.toUpperCase(), since })),
        ...list.slice(1),
      ];
      const repeatedLists = {
        followers: repeatInUpperCase(lists.followers),
        following: repeatInUpperCase(lists.following),
      };
      const expected = await inspectFiles(generateListFiles(lists, options));

      expect(await inspectFiles(generateListFiles(repeatedLists, options))).toEqual(expected);
    }),
    RUN_OPTIONS,
  ));

test("a truncated file is refused, never read as a shorter list", () =>
  fc.assert(
    fc.asyncProperty(selectionArbitrary, fc.nat(), async ([file, ...otherFiles], position) => {
      // The last two bytes of a ZIP only state that it has no comment.
      const bytes = file.bytes.subarray(0, position % Math.max(1, file.bytes.length - 2));

      const actual = await inspectFiles([{ ...file, bytes }, ...otherFiles]);

      expect(actual.error).toBe(bytes.length === 0 ? "empty_file" : "unrecognized_file");
    }),
    MUTATION_RUN_OPTIONS,
  ));

async function expectValidResult(files: ExportFile[]) {
  const result = await importFiles(files);
  if (result.outcome === "error") {
    expect(result.failure.code).toEqual(expect.any(String));
    return;
  }
  for (const relations of [result.relations.followers, result.relations.following]) {
    expect(new Set(relations.map(({ handle }) => handle)).size).toBe(relations.length);
    for (const { handle, since } of relations) {
      expect(handle).toMatch(HANDLE_PATTERN);
      expect(since === null || (Number.isInteger(since) && since > 0)).toBe(true);
    }
  }
}

test("mutated bytes give a typed error or a valid result", () => {
  const mutationsArbitrary = fc.array(fc.tuple(fc.nat(), fc.nat(255)), {
    minLength: 1,
    maxLength: 4,
  });
  return fc.assert(
    fc.asyncProperty(selectionArbitrary, mutationsArbitrary, ([file, ...otherFiles], mutations) => {
      const bytes = file.bytes.slice();
      for (const [position, value] of mutations) {
        bytes[position % bytes.length] = value;
      }
      return expectValidResult([{ ...file, bytes }, ...otherFiles]);
    }),
    MUTATION_RUN_OPTIONS,
  );
});

test("any JSON in any known field gives a typed error or a valid result", () => {
  const key = fc.constantFrom(
    ...["relationships_followers", "followers", "following", "string_list_data", "label_values"],
    ...[
      "title",
      "label",
      "value",
      "href",
      "timestamp",
      "profile_user",
      "string_map_data",
      "Username",
    ],
  );
  const values = [null, 0, -1, 1e300, 1.5, true, "", "a", "A b", "Username"];
  const jsonArbitrary = fc.anything({ key, values: [fc.constantFrom(...values)], maxDepth: 5 });
  const nameArbitrary = fc.constantFrom(
    "followers_1.json",
    "connections.json",
    "personal_information.json",
  );
  return fc.assert(
    fc.asyncProperty(nameArbitrary, jsonArbitrary, (name, value) =>
      expectValidResult([
        createFile(name, JSON.stringify(value)),
        createFile("following.json", []),
      ]),
    ),
    MUTATION_RUN_OPTIONS,
  );
});
