<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#5C9BFF</color>
    <color name="background">#000000</color>
</resources>
