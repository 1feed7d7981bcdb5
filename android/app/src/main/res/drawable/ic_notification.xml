<?xml version="1.0" encoding="utf-8"?>
<!-- The logo without its square. Android uses only the alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="34"
    android:viewportHeight="34">
    <group
        android:translateX="-7"
        android:translateY="-7">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M9.5,20L17,24L9.5,28Z M23,21H36A3,3 0,0 1,36 27H23A3,3 0,0 1,23 21Z" />
        <path
            android:fillAlpha="0.6"
            android:fillColor="#FFFFFF"
            android:pathData="M19,12H32A2,2 0,0 1,32 16H19A2,2 0,0 1,19 12Z M19,32H28A2,2 0,0 1,28 36H19A2,2 0,0 1,19 32Z" />
    </group>
</vector>
