from tests.factories.inspections import post_certificate
from tests.factories.responses import get_body, get_refusal
from tests.factories.tampering import execute_unchecked


def list_certificates(client, member):
    return get_body(client.get(f"/facilities/{member.facility_id}/certificates"))["items"]


def test_customer_lists_certificates_newest_first(client, chain):
    first = get_body(post_certificate(chain.inspector, chain.farm))
    second = get_body(post_certificate(chain.inspector, chain.farm, scheme="ASC"))

    assert list_certificates(client, chain.farm) == [second, first]


def test_certificate_has_the_submitted_values(chain):
    certificate = get_body(post_certificate(chain.inspector, chain.farm))

    assert (certificate["scheme"], certificate["validUntil"]) == ("Naturland", "2025-12-31")


def test_later_certificate_supersedes_one_with_the_same_scheme_and_number(client, chain):
    get_body(post_certificate(chain.inspector, chain.farm, number="NL 0412"))
    later = get_body(post_certificate(chain.inspector, chain.farm, number="nl0412"))

    assert list_certificates(client, chain.farm) == [later]


def test_certificate_of_a_suspended_facility_can_be_ended(client, accounts, chain):
    get_body(post_certificate(chain.inspector, chain.farm))
    accounts.suspend_facility(chain.farm)

    ended = get_body(post_certificate(chain.inspector, chain.farm, validUntil="2025-06-30"))

    assert list_certificates(client, chain.farm) == [ended]


def test_validity_cannot_end_before_it_starts(chain):
    response = post_certificate(chain.inspector, chain.farm, validUntil="2024-12-31")

    assert get_refusal(response) == (422, "date_too_early", "validUntil")


def test_facility_cannot_certify_itself(chain):
    response = post_certificate(chain.farm, chain.farm)

    assert get_refusal(response) == (403, "inspector_required", None)


def test_pending_facility_cannot_be_certified(accounts, chain):
    response = post_certificate(chain.inspector, accounts.create_member("farm", "pending"))

    assert get_refusal(response) == (422, "facility_not_approved", None)


def test_altered_certificate_is_not_listed(client, chain, owner_connection):
    certificate = get_body(post_certificate(chain.inspector, chain.farm))

    execute_unchecked(
        owner_connection,
        "UPDATE ledger_event SET payload = replace(payload, '2025-12', '2035-12') WHERE id = %s",
        certificate["id"],
    )

    assert list_certificates(client, chain.farm) == []
