<?xml version="1.0" encoding="utf-8"?>
<ScrollView xmlns:android="http://schemas.android.com/apk/res/android"
  android:layout_width="match_parent"
  android:layout_height="match_parent"
  android:fitsSystemWindows="true">

  <TextView
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:lineSpacingMultiplier="1.25"
    android:padding="24dp"
    android:text="@string/privacy_policy"
    android:textColor="?android:attr/textColorPrimary"
    android:textSize="16sp" />
</ScrollView>
