"""Personal next steps, generated from results and passed through the review gate."""
