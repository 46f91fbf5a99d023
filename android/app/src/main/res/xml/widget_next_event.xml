<?xml version="1.0" encoding="utf-8"?>
<!-- 30 minutes is the shortest update period that Android allows. -->
<appwidget-provider xmlns:android="http://schemas.android.com/apk/res/android"
    android:description="@string/widget_next_event_description"
    android:initialLayout="@layout/widget_initial"
    android:minWidth="110dp"
    android:minHeight="110dp"
    android:previewImage="@drawable/widget_next_event_preview"
    android:resizeMode="horizontal|vertical"
    android:targetCellWidth="2"
    android:targetCellHeight="2"
    android:updatePeriodMillis="1800000"
    android:widgetCategory="home_screen" />
