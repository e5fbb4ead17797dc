<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:scaleX="0.56" android:scaleY="0.56" android:translateX="30.2" android:translateY="29.4">
        <path
            android:pathData="M76 6H32A28 28 0 0 0 32 62H42V51H34A11.5 11.5 0 0 1 34 28H48C62 28 73 20 76 6ZM57.4 14A2.6 2.6 0 1 0 62.6 14A2.6 2.6 0 1 0 57.4 14Z"
            android:fillColor="#000000"
            android:fillType="evenOdd" />
        <path
            android:pathData="M41 56.5C45 49 51 45 58 45L54 56.5L58 68C51 68 45 64 41 56.5Z"
            android:fillColor="#000000"
            android:fillType="evenOdd" />
        <path
            android:pathData="M73 9C85 17 81 36 58 36M48 28L46 35M40 28L38 34"
            android:strokeColor="#000000"
            android:strokeLineCap="round"
            android:strokeWidth="2.5" />
        <path
            android:pathData="M8 80Q14 74 20 80T32 80T44 80T56 80T68 80T80 80"
            android:strokeColor="#000000"
            android:strokeLineCap="round"
            android:strokeWidth="4" />
    </group>
</vector>
