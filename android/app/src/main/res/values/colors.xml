<?xml version="1.0" encoding="utf-8"?>
<!-- The values of src/theme/colors.ts that Android draws before React does. -->
<resources>
    <color name="background">#F6F3EE</color>
    <color name="accent">#FFB547</color>
    <color name="accent_text">#8F4E00</color>
    <color name="on_accent">#241500</color>
</resources>
