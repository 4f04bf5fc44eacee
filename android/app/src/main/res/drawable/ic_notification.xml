<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="36"
    android:viewportHeight="36">
    <group android:translateX="1" android:translateY="5">
        <group android:pivotX="17" android:pivotY="25" android:rotation="-42">
            <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M17 25C8.5 16 10 6 17 1C24 6 25.5 16 17 25ZM14.5 9a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0 -5 0Z" />
        </group>
        <group android:pivotX="17" android:pivotY="25" android:rotation="42">
            <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M17 25C8.5 16 10 6 17 1C24 6 25.5 16 17 25ZM14.5 9a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0 -5 0Z" />
        </group>
        <group android:pivotX="17" android:pivotY="25" android:rotation="0">
            <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M17 25C8.5 16 10 6 17 1C24 6 25.5 16 17 25ZM14.5 9a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0 -5 0Z" />
        </group>
    </group>
</vector>
