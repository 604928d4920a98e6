"""Workout, supplement, medication, meal, weight, sleep and peptide entries."""
