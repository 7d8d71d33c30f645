<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:scaleX="0.85" android:scaleY="0.85">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M54 27C42.4 27 33 36.2 33 47.6C33 62 54 82 54 82C54 82 75 62 75 47.6C75 36.2 65.6 27 54 27ZM42.5 57V46H48.5V57ZM50.5 57V40H52.5V36.5L54 32.5L55.5 36.5V40H57.5V57ZM59.5 57V43.5H65.5V57Z" />
    </group>
</vector>
