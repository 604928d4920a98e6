<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="315" android:startColor="@color/brand_dark" android:endColor="@color/brand" />
</shape>
