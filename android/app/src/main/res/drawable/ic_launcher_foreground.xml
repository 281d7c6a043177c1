<!-- Generated from assets/logo.svg by scripts/generateIcons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="30" android:translateY="30">
        <path
            android:fillColor="#00000000"
            android:pathData="M6 16v-4a6 6 0 0 1 6-6h4M32 6h4a6 6 0 0 1 6 6v4M42 32v4a6 6 0 0 1-6 6h-4M16 42h-4a6 6 0 0 1-6-6v-4"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="3.2" />
        <path
            android:fillColor="#00000000"
            android:pathData="M15.6 25.33l9.73-9.73a5 5 0 0 1 7.07 7.07l-9.73 9.73a5 5 0 0 1-7.07-7.07z"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="3.2" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M15.6 25.33l4.86-4.87 7.08 7.08-4.87 4.86a5 5 0 0 1-7.07-7.07z"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="3.2" />
    </group>
</vector>
