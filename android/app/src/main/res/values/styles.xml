<?xml version="1.0" encoding="utf-8"?>
<resources xmlns:tools="http://schemas.android.com/tools">
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/accent_text</item>
        <!-- Also the colour of the splash screen. -->
        <item name="android:windowBackground">@color/background</item>
        <item name="android:statusBarColor">@color/background</item>
        <item name="android:navigationBarColor">@color/background</item>
        <!-- Text fields draw their own background, and AppCompat's default can crash TextInput. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="android:textViewStyle">@style/AppTextView</item>
        <item name="seekBarStyle">@style/AppSeekBar</item>
    </style>

    <!-- React Native measures text by glyph advance. From Android 15 a TextView wraps by glyph
         bounds, which can move the last word to a clipped line. -->
    <style name="AppTextView" parent="Widget.AppCompat.TextView">
        <item name="android:useBoundsForWidth" tools:targetApi="35">false</item>
    </style>

    <!-- The slider library keeps the SeekBar at its intrinsic height, about 18 dp. -->
    <style name="AppSeekBar" parent="Widget.AppCompat.SeekBar">
        <item name="android:paddingTop">15dp</item>
        <item name="android:paddingBottom">15dp</item>
    </style>
</resources>
