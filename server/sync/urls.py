from django.urls import path

from sync import views

urlpatterns = [
    path("sync", views.PullView.as_view()),
    path("workshop/export", views.ExportView.as_view()),
]
