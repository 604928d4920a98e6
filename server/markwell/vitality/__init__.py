"""Vitality age: its formula, inputs and stored history."""
