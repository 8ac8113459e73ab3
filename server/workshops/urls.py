from django.urls import path

from sync.collection_views import build_collection_view
from workshops import views
from workshops.collections import SETTINGS

urlpatterns = [
    path("workshops", views.WorkshopCreationView.as_view()),
    path("workshops/join", views.JoinView.as_view()),
    path("workshop/settings", build_collection_view(SETTINGS)),
    path("workshop/team", views.TeamView.as_view()),
    path("workshop/invite-code", views.InviteCodeView.as_view()),
    path("workshop/invitations", views.InvitationView.as_view()),
    path("workshop/members/<uuid:id>", views.MemberView.as_view()),
    path("workshop/leave", views.LeaveView.as_view()),
    path("workshop/ownership", views.OwnershipView.as_view()),
    path("uploads", views.UploadCreationView.as_view()),
    path("uploads/<uuid:id>", views.UploadView.as_view()),
]
