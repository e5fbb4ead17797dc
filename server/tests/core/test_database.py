from sqlalchemy import text

from goctom.core.database import create_database_engine


def select_value(database, expression):
    engine = create_database_engine(database.owner_url)
    try:
        with engine.connect() as connection:
            return connection.scalar(text(f"SELECT {expression}"))
    finally:
        engine.dispose()


def test_dates_have_their_sealed_form_in_a_database_with_another_date_style(blank_database):
    blank_database.execute_as_admin("ALTER DATABASE {database} SET datestyle = 'SQL, DMY'")

    assert select_value(blank_database, "CAST(DATE '2027-01-08' AS text)") == "2027-01-08"


def test_text_is_utf8_in_a_database_without_an_encoding(blank_database):
    blank_database.execute_as_admin("DROP DATABASE {database}")
    blank_database.execute_as_admin(
        "CREATE DATABASE {database} TEMPLATE template0 ENCODING 'SQL_ASCII' LOCALE 'C'"
    )

    assert select_value(blank_database, "'Đầm Dơi'") == "Đầm Dơi"
