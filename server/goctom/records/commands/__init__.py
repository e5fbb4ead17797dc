"""The operations that change a record. Each locks, checks the rules, writes and seals."""
