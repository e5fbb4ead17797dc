"""Invented demo data, created through the real API."""

from dev.server.demo.scenario import seed_demo_data
from dev.server.demo.summary import print_demo_summary

__all__ = ["print_demo_summary", "seed_demo_data"]
