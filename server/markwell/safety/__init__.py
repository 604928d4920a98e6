"""The review gate and emergency detection: deterministic rules over free text."""
