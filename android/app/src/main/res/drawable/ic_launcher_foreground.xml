<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="2"
        android:scaleY="2"
        android:translateX="30"
        android:translateY="30">
        <path
            android:fillColor="#1F1F1F"
            android:pathData="M2.5 21.25V11a9.5 9.5 0 0 1 19 0v10.25a1.25 1.25 0 0 1-2.5 0V11a7 7 0 0 0-14 0v10.25a1.25 1.25 0 0 1-2.5 0ZM8.75 21.75V13.5a3.25 3.25 0 0 1 6.5 0v8.25a0.75 0.75 0 0 1-0.75 0.75h-5a0.75 0.75 0 0 1-0.75-0.75Z" />
    </group>
</vector>
