"""An inspector's requests."""


def post_inspection(inspector, action, subject_type, subject_id, **body):
    subject = {"subjectType": subject_type, "subjectId": subject_id}
    return inspector.post("/inspections", json={"action": action} | subject | body)


def post_decision(inspector, action, member, **body):
    return post_inspection(inspector, action, "facility", member.facility_id, **body)


def build_certificate(**overrides):
    return {
        "scheme": "Naturland",
        "number": "NL-2025-0412",
        "issuer": "Naturland e.V.",
        "validFrom": "2025-01-01",
        "validUntil": "2025-12-31",
    } | overrides


def post_certificate(inspector, member, **overrides):
    path = f"/facilities/{member.facility_id}/certificates"
    return inspector.post(path, json=build_certificate(**overrides))
