"""The read-only replies: lists, Record detail and the forward trace."""
