"""Memberships, add-ons and store purchases."""
