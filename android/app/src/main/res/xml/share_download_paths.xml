<?xml version="1.0" encoding="utf-8"?>
<!-- Replaces react-native-share's list: only exports are shared, and they lie in the cache. -->
<paths>
    <cache-path name="cache" path="." />
</paths>
