"""Account deletion and erasure."""
