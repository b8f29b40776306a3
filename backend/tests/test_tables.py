def test_new_table_is_free(manager_client):
    response = manager_client.post("/tables", json={"label": "T1"})

    assert response.json["tables"][0]["status"] == "free"


def test_new_table_is_placed_beside_an_existing_one(manager_client, table):
    [new_table] = manager_client.post("/tables", json={"label": "T2"}).json["tables"]

    assert (new_table["x"], new_table["y"]) == (120, 0)


def test_label_is_unique_regardless_of_case(manager_client, table):
    response = manager_client.post("/tables", json={"label": "t1"})

    assert (response.status_code, response.json["code"]) == (422, "label_taken")
