import pytest

from cloche.models import Language
from cloche.schemas.restaurants import UpdateRestaurantRequest


def test_currencies_are_named_in_the_requested_language(manager_client):
    currencies = manager_client.get("/currencies?language=es").json["currencies"]

    assert {"code": "USD", "name": "Dólar estadounidense"} in currencies


def test_time_zones_are_named_in_the_requested_language(manager_client):
    time_zones = manager_client.get("/time-zones?language=es").json["timeZones"]

    assert {
        "id": "Asia/Tokyo",
        "city": "Tokio",
        "country": "Japón",
        "utcOffset": "GMT+09:00",
    } in time_zones


@pytest.mark.parametrize("language", Language)
def test_every_listed_time_zone_is_a_valid_setting(manager_client, language):
    time_zones = manager_client.get(f"/time-zones?language={language}").json["timeZones"]

    requests = [UpdateRestaurantRequest(time_zone=zone["id"]) for zone in time_zones]

    assert len(requests) > 400
