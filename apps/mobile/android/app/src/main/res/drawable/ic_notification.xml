<?xml version="1.0" encoding="utf-8"?>
<!-- The silhouette of the lamp in the app icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="240"
    android:viewportHeight="240">
    <group android:translateX="120" android:translateY="228">
        <path
            android:fillColor="#FFFFFFFF"
            android:pathData="M-102 -80H102C96 -28 50 -8 0 -8S-96 -28 -102 -80ZM32 -16L42 -4Q42 0 36 0H-36Q-42 0 -42 -4L-32 -16Z" />
        <group android:translateY="-92">
            <path
                android:fillColor="#FFFFFFFF"
                android:pathData="M0 0C-46 -4 -42 -52 -20 -78C-8 -92 4 -104 4 -124C26 -98 42 -68 38 -38C35 -14 20 0 0 0Z" />
        </group>
    </group>
</vector>
