<?xml version="1.0" encoding="utf-8"?>
<!-- Replaces react-native-blob-util's list, which also takes in the folder that holds the records. -->
<paths>
    <cache-path name="cache" path="." />
</paths>
