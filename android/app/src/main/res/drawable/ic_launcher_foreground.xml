<?xml version="1.0" encoding="utf-8"?>
<!-- The 48-unit logo fills the central 72 dp, the part that a launcher shows. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="72"
    android:viewportHeight="72">
    <group
        android:translateX="12"
        android:translateY="12">
        <path
            android:fillColor="@color/on_accent"
            android:pathData="M9.5,20L17,24L9.5,28Z M23,21H36A3,3 0,0 1,36 27H23A3,3 0,0 1,23 21Z" />
        <path
            android:fillAlpha="0.35"
            android:fillColor="@color/on_accent"
            android:pathData="M19,12H32A2,2 0,0 1,32 16H19A2,2 0,0 1,19 12Z M19,32H28A2,2 0,0 1,28 36H19A2,2 0,0 1,19 32Z" />
    </group>
</vector>
