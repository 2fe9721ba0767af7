<?xml version="1.0" encoding="utf-8"?>
<!-- The paths of src/assets/logo.svg, centered in the adaptive icon's safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="144"
    android:viewportHeight="144">
    <group android:translateX="24" android:translateY="24">
        <path
            android:fillColor="@color/lime"
            android:pathData="M27 21h42a4 4 0 0 1 0 8H27a4 4 0 0 1 0-8zM30 33h36c7 5 11 12 11 20 0 14-10 23-22 23H41c-12 0-22-9-22-23 0-8 4-15 11-20z" />
        <path
            android:pathData="M36 44v21M44 44v21M52 44v21M60 44v21M30 61l36-13"
            android:strokeColor="@color/navy"
            android:strokeLineCap="round"
            android:strokeWidth="3.5" />
    </group>
</vector>
