from django.urls import path

from accounts import views

urlpatterns = [
    path("auth/signup", views.SignUpView.as_view()),
    path("auth/login", views.SignInView.as_view()),
    path("auth/refresh", views.RefreshView.as_view()),
    path("auth/logout", views.SignOutView.as_view()),
    path("auth/password", views.PasswordChangeView.as_view()),
    path("auth/reset", views.PasswordResetRequestView.as_view()),
    path("auth/reset/confirm", views.PasswordResetConfirmView.as_view()),
    path("account", views.AccountView.as_view()),
    path("account/deletion", views.DeletionSummaryView.as_view()),
]
