def get_item_values(response, field):
    """Return one field of each item in a list reply."""
    return [item[field] for item in response.json()["items"]]
