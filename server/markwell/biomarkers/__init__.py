"""The biomarker catalogue, with name matching, unit conversion and reference ranges."""
