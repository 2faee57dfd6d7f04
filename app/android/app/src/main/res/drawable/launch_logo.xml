<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp" android:height="288dp"
    android:viewportWidth="144" android:viewportHeight="144">
    <group android:translateX="48" android:translateY="48">
        <path android:fillColor="#bcdc64" android:pathData="M14 0h20a14 14 0 0 1 14 14v20a14 14 0 0 1 -14 14h-20a14 14 0 0 1 -14 -14v-20a14 14 0 0 1 14 -14z" />
        <path android:fillColor="#16181b" android:pathData="M13.5 40a1.5 1.5 0 0 1-1.5-1.5V32a1 1 0 0 1 1-1h2.4a12 12 0 0 1-4.4-9.3c0-6.6 5.6-10.7 12.2-14.2a1.7 1.7 0 0 1 1.6 0C31.4 11 37 15.1 37 21.7a12 12 0 0 1-4.4 9.3H35a1 1 0 0 1 1 1v6.5a1.5 1.5 0 0 1-1.5 1.5z" />
        <path android:strokeColor="#bcdc64" android:strokeWidth="3"
            android:strokeLineCap="round" android:strokeLineJoin="round" android:pathData="M24 34V17.5m-5 5 5-5 5 5" />
    </group>
</vector>
