"""Separates rain from clutter, which the radar shows on most dry days."""

CLUTTER_THRESHOLD_MM_H = 0.5
