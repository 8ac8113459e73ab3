from django.urls import path

from library import views

urlpatterns = [
    path("systems", views.LibrarySystemListView.as_view()),
    path("systems/<slug:key>", views.LibrarySystemView.as_view()),
    path("previews", views.ImportPreviewView.as_view()),
    path("imports", views.SystemImportView.as_view()),
]
