<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M12,22a7,7 0,0 0,7 -7c0,-2 -1,-3.9 -3,-5.5s-3.5,-4 -4,-6.5c-0.5,2.5 -2,4.9 -4,6.5S5,13 5,15a7,7 0,0 0,7 7z"
        android:strokeColor="#FFFFFFFF"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
