import AsyncStorage from "@react-native-async-storage/async-storage";

import type { KeyValueStorage } from "@/lib/services/keyValueStorage";

export const keyValueStorage: KeyValueStorage = {
  async getMany(keys) {
    const valuesByKey = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => valuesByKey.get(key) ?? null);
  },
  setMany: (entries) => AsyncStorage.multiSet(entries),
  removeMany: (keys) => AsyncStorage.multiRemove(keys),
  listKeys: () => AsyncStorage.getAllKeys(),
};
