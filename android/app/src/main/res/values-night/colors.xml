<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#0F0D0B</color>
    <color name="accent_text">#FFC46B</color>
</resources>
