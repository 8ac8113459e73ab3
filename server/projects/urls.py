from django.urls import path

from projects import views
from projects.collections import DOORS, PROJECTS
from sync.collection_views import build_collection_urls

urlpatterns = [
    *build_collection_urls("projects", PROJECTS),
    *build_collection_urls("projects/<uuid:project_id>/doors", DOORS),
    path("projects/<uuid:project_id>/door-results", views.DoorResultsView.as_view()),
    path("projects/<uuid:project_id>/door-prices", views.DoorPricesView.as_view()),
    path("projects/<uuid:project_id>/cutplan", views.CutPlansView.as_view()),
    path("projects/<uuid:project_id>/cut-marks", views.CutMarksView.as_view()),
    path("projects/<uuid:project_id>/quote-revisions", views.QuoteRevisionsView.as_view()),
]
