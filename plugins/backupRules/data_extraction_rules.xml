<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. A file that is not included is excluded. -->
<data-extraction-rules>
  <cloud-backup>
    <include domain="file" path="mmkv/state" />
    <include domain="file" path="mmkv/state.crc" />
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="mmkv/state" />
    <include domain="file" path="mmkv/state.crc" />
  </device-transfer>
</data-extraction-rules>
