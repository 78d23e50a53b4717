import { FormatError } from "@/lib/import/errors";
import { ARRAY_OF_OBJECTS, parseJsonBatches } from "@/lib/import/jsonBatches";

const CHUNK_LENGTH = 10_007;

async function* splitText(text: string) {
  for (let offset = 0; offset < text.length; offset += CHUNK_LENGTH) {
    yield text.slice(offset, offset + CHUNK_LENGTH);
  }
}

async function collectBatches<Batch>(text: string) {
  const batches: Batch[] = [];
  for await (const batch of parseJsonBatches(splitText(text), ARRAY_OF_OBJECTS)) {
    batches.push(batch as Batch);
  }
  return batches;
}

function createRecords(fields: object = {}) {
  return Array.from({ length: 20_000 }, (_, index) => ({ index, ...fields }));
}

test("a long array is parsed in small batches", async () => {
  const batches = await collectBatches<object[]>(JSON.stringify(createRecords()));

  expect(Math.max(...batches.map((batch) => batch.length))).toBeLessThan(6000);
});

test.each([
  ["a string", { text: '},{ "}, {' }],
  ["a nested array", { items: [{}, {}] }],
])("a separator inside %s does not end a batch", async (_, fields) => {
  const expected = createRecords(fields);

  const batches = await collectBatches<object[]>(JSON.stringify(expected));

  expect(batches.flat()).toEqual(expected);
});

test("records stay under their own root key", async () => {
  const expected = { first: createRecords({ list: 1 }), second: createRecords({ list: 2 }) };

  const batches = await collectBatches<Partial<typeof expected>>(JSON.stringify(expected));

  expect({
    first: batches.flatMap((batch) => batch.first ?? []),
    second: batches.flatMap((batch) => batch.second ?? []),
  }).toEqual(expected);
});

test("a syntax error in the middle of a long document is reported", async () => {
  const text = JSON.stringify(createRecords()).replace('{"index":9000}', '{"index":}');

  await expect(collectBatches(text)).rejects.toThrow(FormatError);
});
