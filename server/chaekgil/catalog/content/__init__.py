"""Reads and validates the staff files in server/content."""
