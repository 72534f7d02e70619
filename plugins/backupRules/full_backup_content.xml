<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier. A file that is not included is excluded. -->
<full-backup-content>
  <include domain="file" path="mmkv/state" />
  <include domain="file" path="mmkv/state.crc" />
</full-backup-content>
