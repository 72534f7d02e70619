import { Directory, Paths } from "expo-file-system";
import { createMMKV } from "react-native-mmkv";

/**
 * Opens the MMKV instance `id` in `<documents>/mmkv`. The path is explicit,
 * because an iOS app group, which the widget needs, can change MMKV's default.
 */
export function openMmkv(id) {
  const directory = new Directory(Paths.document, "mmkv");
  return createMMKV({
    id,
    path: decodeURIComponent(directory.uri.replace("file://", "")),
    recoveryStrategy: "recover-on-error",
  });
}
