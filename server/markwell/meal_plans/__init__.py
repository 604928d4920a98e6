"""Weekly meal plans from a bundled recipe library."""
