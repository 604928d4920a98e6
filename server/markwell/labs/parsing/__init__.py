"""Parsers that turn a lab file into observations, without a database."""
