<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group
        android:scaleX="1"
        android:scaleY="1"
        android:translateX="0"
        android:translateY="0">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M2.5 21.25V11a9.5 9.5 0 0 1 19 0v10.25a1.25 1.25 0 0 1-2.5 0V11a7 7 0 0 0-14 0v10.25a1.25 1.25 0 0 1-2.5 0ZM8.75 21.75V13.5a3.25 3.25 0 0 1 6.5 0v8.25a0.75 0.75 0 0 1-0.75 0.75h-5a0.75 0.75 0 0 1-0.75-0.75Z" />
    </group>
</vector>
