"""Fits the weight tables of the safety classifiers. The server does not import this package."""
