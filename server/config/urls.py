from django.urls import include, path

from core.views import HealthView

urlpatterns = [
    path("health", HealthView.as_view()),
    path("", include("accounts.urls")),
    path("", include("workshops.urls")),
    path("", include("catalog.urls")),
    path("", include("projects.urls")),
    path("", include("sync.urls")),
    path("library/", include("library.urls")),
]

handler400 = "core.views.render_bad_request"
handler404 = "core.views.render_not_found"
handler500 = "core.views.render_server_error"
