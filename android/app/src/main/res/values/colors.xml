<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#1A5FD0</color>
    <color name="background">#F2F2F6</color>
    <color name="icon_background">#1A5FD0</color>
</resources>
