<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/accent_text</item>
        <!-- Also the colour of the splash screen. -->
        <item name="android:windowBackground">@color/background</item>
        <item name="android:statusBarColor">@color/background</item>
        <item name="android:navigationBarColor">@color/background</item>
        <!-- Text fields draw their own background, and AppCompat's default can crash TextInput. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
    </style>
</resources>
