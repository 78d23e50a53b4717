import * as SecureStore from "expo-secure-store";

import { keyValueStorage } from "@/lib/device/keyValueStorage";
import { tokenStorage } from "@/lib/device/tokenStorage";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-secure-store");

describe("keyValueStorage", () => {
  beforeEach(() =>
    keyValueStorage.setMany([
      ["a", "1"],
      ["b", "2"],
    ]),
  );

  test("returns values in the order of the keys, with null for a missing key", async () => {
    expect(await keyValueStorage.getMany(["b", "missing", "a"])).toEqual(["2", null, "1"]);
  });

  test("no longer lists a removed key", async () => {
    await keyValueStorage.removeMany(["a"]);

    expect(await keyValueStorage.listKeys()).toEqual(["b"]);
  });
});

test("tokenStorage writes, reads and removes one SecureStore item", async () => {
  await tokenStorage.writeToken("token");
  await tokenStorage.readToken();
  await tokenStorage.removeToken();

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("sessionToken", "token");
  expect(SecureStore.getItemAsync).toHaveBeenCalledWith("sessionToken");
  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith("sessionToken");
});
