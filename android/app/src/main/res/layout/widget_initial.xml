<?xml version="1.0" encoding="utf-8"?>
<!-- Shown until the app has stored a timeline. -->
<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_background"
    android:padding="12dp">

    <TextView
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:layout_gravity="bottom"
        android:text="@string/widget_open_app"
        android:textColor="@android:color/white"
        android:textSize="15sp" />
</FrameLayout>
